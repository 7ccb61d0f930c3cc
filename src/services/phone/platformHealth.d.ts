// Metro picks the file for the phone that it bundles for.
export { platformHealth } from './platformHealth.ios';
