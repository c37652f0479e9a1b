// Checked by tsc alone: each expected error is a call that has drifted from the contract.
import { signedCall } from './signed-call';
import { publicCall } from './transport';

const params = { id: 'ride' };

void signedCall('POST /rides/:id/rating', { params, body: { stars: 5 } });
// @ts-expect-error No such route.
void signedCall('POST /rides/:id/rate', { params, body: { stars: 5 } });
// @ts-expect-error The path needs its id.
void signedCall('POST /rides/:id/rating', { body: { stars: 5 } });
// @ts-expect-error The body lacks a field.
void signedCall('POST /rides/:id/rating', { params, body: {} });
// @ts-expect-error The body has a field that the server would drop.
void signedCall('POST /rides/:id/rating', { params, body: { stars: 5, text: '' } });
// @ts-expect-error The query has a field that the server would drop.
void signedCall('GET /rides', { query: { page: 2 } });
// @ts-expect-error The route takes no query.
void signedCall('GET /account', { query: { id: 'me' } });
// @ts-expect-error The route needs a token.
void publicCall('GET /account');
// @ts-expect-error The reply has no such field.
void signedCall('GET /account').then((user) => user.lastName);
