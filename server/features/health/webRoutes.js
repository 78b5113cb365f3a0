// Load balancers probe /health, outside the versioned API.
export {default} from './routes.js';
