// Starts the workbook writer from source, as tests do. The build puts the compiled one under this file's name.
import { register } from 'tsx/esm/api';

register();
await import(new URL('./workbook-writer.ts', import.meta.url).href);
