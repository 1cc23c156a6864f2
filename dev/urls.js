export const PREVIEW_URL = 'http://localhost:8081';
export const PHARMACY_URL = 'http://127.0.0.1:8090';
