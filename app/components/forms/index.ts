export {CodeField} from './CodeField';
export {EmailField} from './EmailField';
export {FormDialog} from './FormDialog';
export {PasswordField} from './PasswordField';
export {SubmitButton} from './SubmitButton';
export {useForm} from './useForm';
