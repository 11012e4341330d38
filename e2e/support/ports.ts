export const API_PORT = '3101';
export const PREVIEW_PORT = '8101';
