// Package testnet connects to an HTTP server in memory. The fake clock of testing/synctest does not
// advance while a goroutine waits on a real socket.
package testnet

import (
	"net"
	"net/http"
	"testing"
)

// Connect runs server until the test ends, and returns the client's end of its only connection.
func Connect(t testing.TB, server *http.Server) net.Conn {
	t.Helper()
	clientConnection, serverConnection := net.Pipe()
	connections := make(listener)
	go func() { _ = server.Serve(connections) }()
	connections <- serverConnection
	t.Cleanup(func() {
		_ = clientConnection.Close()
		_ = server.Close()
	})
	return clientConnection
}

// listener is a net.Listener that accepts the connections sent to it.
type listener chan net.Conn

func (l listener) Accept() (net.Conn, error) {
	connection, isOpen := <-l
	if !isOpen {
		return nil, net.ErrClosed
	}
	return connection, nil
}

func (l listener) Close() error {
	close(l)
	return nil
}

func (listener) Addr() net.Addr {
	return &net.TCPAddr{}
}
