export const EVERY_ROLE = ['admin', 'finance', 'staff'];
export const FINANCE_AND_ADMIN = ['admin', 'finance'];
export const ADMIN_ONLY = ['admin'];
