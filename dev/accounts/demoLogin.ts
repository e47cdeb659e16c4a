import { TEST_PASSWORD } from './createAccount';

export const DEMO_LOGIN = { email: 'demo@example.org', password: TEST_PASSWORD };
