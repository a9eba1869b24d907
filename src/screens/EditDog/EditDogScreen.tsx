// PLACEHOLDER
export function EditDogScreen(): null {
  return null;
}
