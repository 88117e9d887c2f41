export {requirePostgres as default} from '../../dev/databases';
