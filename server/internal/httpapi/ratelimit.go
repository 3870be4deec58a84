package httpapi

import (
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"swallowtail/server/internal/apperror"
)

var errRateLimited = apperror.New(http.StatusTooManyRequests, "rate_limited", "Too many tries. Wait a few minutes, then try again.")

// rateLimits are counted in memory, so each applies per instance.
type rateLimits struct {
	requestsBySession   rateLimit
	publicByAddress     rateLimit
	authByAddress       rateLimit
	failedLoginsByEmail rateLimit
	resetMailsByEmail   rateLimit
}

// The limits by address are generous because a mobile carrier puts many customers behind one.
func newRateLimits() rateLimits {
	return rateLimits{
		requestsBySession:   newRateLimit(10_000, time.Minute),
		publicByAddress:     newRateLimit(30_000, time.Minute),
		authByAddress:       newRateLimit(600, time.Minute),
		failedLoginsByEmail: newRateLimit(10, 5*time.Minute),
		resetMailsByEmail:   newRateLimit(5, 15*time.Minute),
	}
}

// rateLimit ignores its store's errors: a memory store fails only after Close, which is never called.
type rateLimit struct {
	store limiter.Store
}

func newRateLimit(requestCount uint64, interval time.Duration) rateLimit {
	return rateLimit{store: lo.Must(memorystore.New(&memorystore.Config{
		Tokens: requestCount, Interval: interval, SweepInterval: interval, SweepMinTTL: 2 * interval,
	}))}
}

// allowRequest counts the request under key. Over the limit it answers 429 and returns false.
func (l rateLimit) allowRequest(c *gin.Context, key string) bool {
	_, _, resetNanoseconds, isAllowed, _ := l.store.Take(c.Request.Context(), key)
	if !isAllowed {
		retryDelay := time.Until(time.Unix(0, int64(resetNanoseconds)))
		c.Header("Retry-After", strconv.Itoa(int(retryDelay.Seconds())+1))
		abortWithError(c, errRateLimited)
	}
	return isAllowed
}

// refundRequest undoes the count of one request under key.
func (l rateLimit) refundRequest(c *gin.Context, key string) {
	_ = l.store.Burst(c.Request.Context(), key, 1)
}

func (l rateLimit) limitByAddress(c *gin.Context) {
	l.allowRequest(c, c.ClientIP())
}
