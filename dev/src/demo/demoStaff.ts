export const DEMO_ADMIN_EMAIL = 'admin@example.com';
