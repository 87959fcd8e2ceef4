export { default } from '../../(account)/settings/index';
