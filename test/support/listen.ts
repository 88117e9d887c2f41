export {listen} from '../../dev/listen';
