// Package pushfake is a push sender that records what it is given.
package pushfake

import (
	"context"
	"sync"

	"swallowtail/server/internal/notification"
)

// Recorder implements notification.PushSender. Its zero value is ready to use.
type Recorder struct {
	mutex         sync.Mutex
	pushesByToken map[string][]notification.Push
}

// SendPush records push under token.
func (r *Recorder) SendPush(_ context.Context, token string, push notification.Push) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.pushesByToken == nil {
		r.pushesByToken = map[string][]notification.Push{}
	}
	r.pushesByToken[token] = append(r.pushesByToken[token], push)
	return nil
}

// ListPushes returns the pushes sent to token, oldest first. The slice is never nil.
func (r *Recorder) ListPushes(token string) []notification.Push {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]notification.Push{}, r.pushesByToken[token]...)
}
