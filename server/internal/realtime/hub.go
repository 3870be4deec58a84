package realtime

import (
	"context"
	"sync"
)

const subscriberQueueSize = 256

// Hub routes updates to the sockets of this instance.
type Hub struct {
	mutex                 sync.RWMutex
	subscribersByAudience map[string]map[*subscriber]struct{}
	// listening is closed by markListening, after the first LISTEN.
	listening     chan struct{}
	markListening func()
}

type subscriber struct {
	audiences  []string
	updates    chan Update
	disconnect context.CancelFunc
}

// NewHub returns a hub with no sockets. It serves sockets once Listen runs.
func NewHub() *Hub {
	listening := make(chan struct{})
	return &Hub{
		subscribersByAudience: map[string]map[*subscriber]struct{}{},
		listening:             listening,
		markListening:         sync.OnceFunc(func() { close(listening) }),
	}
}

// subscribe waits for the first LISTEN, so that s misses no update that is published afterwards.
func (h *Hub) subscribe(s *subscriber) {
	<-h.listening
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, audience := range s.audiences {
		if h.subscribersByAudience[audience] == nil {
			h.subscribersByAudience[audience] = map[*subscriber]struct{}{}
		}
		h.subscribersByAudience[audience][s] = struct{}{}
	}
}

func (h *Hub) unsubscribe(s *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, audience := range s.audiences {
		delete(h.subscribersByAudience[audience], s)
		if len(h.subscribersByAudience[audience]) == 0 {
			delete(h.subscribersByAudience, audience)
		}
	}
}

func (h *Hub) forEachSubscriber(audience string, visit func(*subscriber)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for s := range h.subscribersByAudience[audience] {
		visit(s)
	}
}

// broadcast never blocks: a subscriber whose queue is full is disconnected, and its app refetches
// when it reconnects.
func (h *Hub) broadcast(audience string, update Update) {
	h.forEachSubscriber(audience, func(s *subscriber) {
		select {
		case s.updates <- update:
		default:
			s.disconnect()
		}
	})
}
