package httpapi

import (
	"cmp"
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

// RateLimitConfig is the environment variables that set requests per minute. Zero selects the default.
type RateLimitConfig struct {
	RequestsPerSession       uint64 `env:"RATE_LIMIT_SESSION"`
	PublicRequestsPerAddress uint64 `env:"RATE_LIMIT_PUBLIC"`
	AuthRequestsPerAddress   uint64 `env:"RATE_LIMIT_AUTH"`
}

// rateLimits are counted in memory, so each applies per instance.
type rateLimits struct {
	requestsBySession    rateLimit
	publicByAddress      rateLimit
	authByAddress        rateLimit
	failedLoginsByEmail  rateLimit
	wrongPasswordsByUser rateLimit
	resetMailsByEmail    rateLimit
}

// The limits by address are generous because a mobile carrier puts many customers behind one.
func newRateLimits(config RateLimitConfig) rateLimits {
	return rateLimits{
		requestsBySession:    newRateLimit(cmp.Or(config.RequestsPerSession, 10_000), time.Minute),
		publicByAddress:      newRateLimit(cmp.Or(config.PublicRequestsPerAddress, 30_000), time.Minute),
		authByAddress:        newRateLimit(cmp.Or(config.AuthRequestsPerAddress, 600), time.Minute),
		failedLoginsByEmail:  newRateLimit(10, 5*time.Minute),
		wrongPasswordsByUser: newRateLimit(10, 5*time.Minute),
		resetMailsByEmail:    newRateLimit(5, 15*time.Minute),
	}
}

// rateLimit ignores its store's errors: a memory store fails only after Close, which is never called.
type rateLimit struct {
	store        limiter.Store
	requestCount uint64
	interval     time.Duration
}

func newRateLimit(requestCount uint64, interval time.Duration) rateLimit {
	return rateLimit{requestCount: requestCount, interval: interval, store: lo.Must(memorystore.New(&memorystore.Config{
		Tokens: requestCount, Interval: interval, SweepInterval: interval, SweepMinTTL: 2 * interval,
	}))}
}

// allowRequest counts the request under key. Over the limit it answers 429 and returns false.
func (l rateLimit) allowRequest(c *gin.Context, key string) bool {
	limit, _, resetNanoseconds, isAllowed, _ := l.store.Take(c.Request.Context(), key)
	c.Header("X-RateLimit-Limit", strconv.FormatUint(limit, 10))
	if !isAllowed {
		retryDelay := time.Until(time.Unix(0, int64(resetNanoseconds)))
		c.Header("Retry-After", strconv.Itoa(int(retryDelay.Seconds())+1))
		abortWithError(c, errRateLimited)
	}
	return isAllowed
}

// limitWrongPasswords runs handle, and keeps the request counted under key only if handle answers
// 401 or 403. Counting first holds concurrent attempts to the limit too.
func (l rateLimit) limitWrongPasswords(c *gin.Context, key string, handle func()) {
	if !l.allowRequest(c, key) {
		return
	}
	handle()
	if status := c.Writer.Status(); status != http.StatusUnauthorized && status != http.StatusForbidden {
		_ = l.store.Burst(c.Request.Context(), key, 1)
	}
}

// resetCount forgets every request under key.
func (l rateLimit) resetCount(c *gin.Context, key string) {
	_ = l.store.Set(c.Request.Context(), key, l.requestCount, l.interval)
}

func (l rateLimit) limitByAddress(c *gin.Context) {
	l.allowRequest(c, c.ClientIP())
}
