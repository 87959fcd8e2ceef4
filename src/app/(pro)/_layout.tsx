export { default } from '../(account)/_layout';
