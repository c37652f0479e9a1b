#!/usr/bin/env node
await import('../backend/dist/server/main.js');
