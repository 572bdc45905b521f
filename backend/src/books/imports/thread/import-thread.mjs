// Starts the planner from source, as tests do. The build puts the compiled planner under this file's name.
import { register } from 'tsx/esm/api';

register();
await import(new URL('./planner.ts', import.meta.url).href);
