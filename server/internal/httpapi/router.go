// Package httpapi is the HTTP interface that openapi.yaml describes. A handler binds its input,
// calls one service method and responds; it is named after its operationId.
package httpapi

import (
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/catalog"
	"swallowtail/server/internal/dashboard"
	"swallowtail/server/internal/deletion"
	"swallowtail/server/internal/delivery"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/manifest"
	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/parcel"
	"swallowtail/server/internal/pricing"
	"swallowtail/server/internal/realtime"
	"swallowtail/server/internal/support"
)

// A larger upload is buffered in a temporary file.
const maxMultipartMemoryBytes = 1 << 20

// Services is everything that handlers call.
type Services struct {
	DB            *gorm.DB
	Files         *filestore.Store
	Hub           *realtime.Hub
	Accounts      *account.Service
	Catalog       *catalog.Service
	Dashboards    *dashboard.Service
	Deletions     *deletion.Service
	Deliveries    *delivery.Service
	Manifests     *manifest.Service
	Notifications *notification.Service
	Parcels       *parcel.Service
	Pricing       *pricing.Service
	Support       *support.Service
}

type handlers struct {
	Services
	limits rateLimits
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the API. It believes X-Forwarded-For only from trustedProxies.
func NewRouter(services Services, trustedProxies []string, limits RateLimitConfig, logger *slog.Logger) (*gin.Engine, error) {
	router := gin.New()
	router.MaxMultipartMemory = maxMultipartMemoryBytes
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(
		logRequests(logger),
		limitRequestDuration,
		gin.CustomRecoveryWithWriter(nil, abortAfterPanic),
		setSecurityHeaders,
		removeTemporaryFiles,
	)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, errNotFound) })

	h := &handlers{Services: services, limits: newRateLimits(limits)}
	h.addPublicRoutes(router.Group("", h.limits.publicByAddress.limitByAddress))
	signedIn := router.Group("", h.authenticate)
	h.addSharedRoutes(signedIn.Group("", validatePathIDs))
	h.addCustomerRoutes(signedIn.Group("", requireRole(account.RoleCustomer), validatePathIDs))
	h.addStaffRoutes(signedIn.Group("", requireRole(account.RoleStaff, account.RoleAdmin), validatePathIDs))
	h.addAdminRoutes(signedIn.Group("", requireRole(account.RoleAdmin), validatePathIDs))
	return router, nil
}
