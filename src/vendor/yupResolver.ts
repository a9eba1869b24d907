// Metro resolves this package's CommonJS build, which would add a second react-hook-form to release builds.
export { yupResolver } from '@hookform/resolvers/yup';
