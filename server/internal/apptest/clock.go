package apptest

import (
	"sync/atomic"
	"time"

	"github.com/samber/lo"
)

// StartTime is where every test's clock starts: a Wednesday morning in Jamaica.
const StartTime = "2027-01-06T10:00:00-05:00"

// Clock stands still until a test moves it.
type Clock struct {
	unixNanoseconds atomic.Int64
}

func newClock() *Clock {
	clock := &Clock{}
	clock.SetTime(StartTime)
	return clock
}

// Now returns the current test time, in a zone far from Jamaica's so that no rule can depend on it.
func (c *Clock) Now() time.Time {
	return time.Unix(0, c.unixNanoseconds.Load()).In(time.FixedZone("UTC+13", 13*60*60))
}

// SetTime moves the clock to an RFC 3339 time. Sessions expire 90 days after they were opened.
func (c *Clock) SetTime(timestamp string) {
	c.unixNanoseconds.Store(lo.Must(time.Parse(time.RFC3339, timestamp)).UnixNano())
}

// AdvanceTime moves the clock forward by duration.
func (c *Clock) AdvanceTime(duration time.Duration) {
	c.unixNanoseconds.Add(int64(duration))
}
