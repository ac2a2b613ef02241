import { getAdminEnvironment } from '../../dev/addresses';

Object.assign(process.env, getAdminEnvironment(process.env.STACK_NAME));
