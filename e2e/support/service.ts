export { startServer as startService, type TestServer as Service } from '../../backend/test/server';
