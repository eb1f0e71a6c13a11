// A test's set-up may have to compile the server.
jest.setTimeout(10 * 60 * 1000);
