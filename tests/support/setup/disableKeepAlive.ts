import http from 'node:http';

// Compiling the app blocks a worker for longer than the server keeps an idle connection open, and
// the next request on that connection would fail.
http.globalAgent = new http.Agent({ keepAlive: false });
