package apptest

import (
	"testing"
	"time"
)

const (
	// waitTimeout only ends a test that has already failed, so it is long enough for any machine.
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// ReceiveValue is a channel receive that fails the test instead of blocking forever.
func ReceiveValue[Value any](t *testing.T, channel <-chan Value) (value Value, isOpen bool) {
	t.Helper()
	select {
	case value, isOpen = <-channel:
	case <-time.After(waitTimeout):
		t.Fatalf("channel received no value within %s", waitTimeout)
	}
	return value, isOpen
}

// WaitUntil polls condition. It is for state that has no event to wait on.
func WaitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	polls, timeout := time.Tick(pollInterval), time.After(waitTimeout)
	for !condition() {
		select {
		case <-polls:
		case <-timeout:
			t.Fatalf("condition is still false after %s", waitTimeout)
		}
	}
}
