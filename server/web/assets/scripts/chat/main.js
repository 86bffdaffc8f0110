import { initializeComposer } from './composer.js';
import { listenToSocket } from './connection.js';

listenToSocket();
initializeComposer();
