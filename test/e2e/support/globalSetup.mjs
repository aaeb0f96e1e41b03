import { ensureDemoData } from '../../../dev/demo/demoData.mjs';

// Runs before the workers start, because the bulk load turns triggers off for every client.
export default ensureDemoData;
