package httpapi

import (
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
)

const principalKey = "principal"

func (h *handlers) authenticate(c *gin.Context) {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		token = ""
	}
	principal, err := h.Accounts.Authenticate(c.Request.Context(), token)
	if err != nil {
		abortWithError(c, err)
	} else if h.limits.requestsBySession.allowRequest(c, principal.SessionID.String()) {
		c.Set(principalKey, principal)
	}
}

func requireRole(roles ...account.Role) gin.HandlerFunc {
	return func(c *gin.Context) {
		if !slices.Contains(roles, getUser(c).Role) {
			abortWithError(c, apperror.ErrForbidden)
		}
	}
}

func getPrincipal(c *gin.Context) account.Principal {
	return c.MustGet(principalKey).(account.Principal)
}

func getUser(c *gin.Context) account.User {
	return getPrincipal(c).User
}
