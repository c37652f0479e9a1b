import { serveOnThread } from '../../platform/thread';
import { traceWork } from '../../rides/trace/trace-work';

serveOnThread(traceWork);
