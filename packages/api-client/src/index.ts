export {
  everyPage,
  type FilePart,
  type FundbookApi,
  type PageRequest,
  type Receiver,
  type RequestOf,
} from './calls';
export { createCarefulApi } from './careful-api';
export { Connection, type ConnectionOptions, type Tokens } from './connection';
export { RequestFailure, hasCode } from './failure';
export { createOpenApi } from './transport';
