// Release builds keep only the part of the SDK that these exports reach.
export {
  collection,
  doc,
  getFirestore,
  onSnapshot,
  type Firestore,
} from 'firebase/firestore';
