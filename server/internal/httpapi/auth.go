package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/account"
)

func (h *handlers) register(c *gin.Context) {
	if input, ok := bindJSON[account.RegistrationInput](c); ok {
		login, err := h.Accounts.Register(c.Request.Context(), input)
		respond(c, http.StatusCreated, login, err)
	}
}

func (h *handlers) logIn(c *gin.Context) {
	if input, ok := bindJSON[account.LoginInput](c); ok {
		h.limits.failedLoginsByEmail.limitWrongPasswords(c, account.NormalizeEmail(input.Email), func() {
			login, err := h.Accounts.LogIn(c.Request.Context(), input)
			respond(c, http.StatusOK, login, err)
		})
	}
}

func (h *handlers) logOut(c *gin.Context) {
	respondEmpty(c, h.Accounts.LogOut(c.Request.Context(), getPrincipal(c)))
}

func (h *handlers) requestPasswordReset(c *gin.Context) {
	input, ok := bindJSON[account.ResetRequestInput](c)
	if ok && h.limits.resetMailsByEmail.allowRequest(c, account.NormalizeEmail(input.Email)) {
		respond(c, http.StatusAccepted, nil, h.Accounts.RequestPasswordReset(c.Request.Context(), input))
	}
}

func (h *handlers) resetPassword(c *gin.Context) {
	if input, ok := bindJSON[account.PasswordResetInput](c); ok {
		err := h.Accounts.ResetPassword(c.Request.Context(), input)
		if err == nil {
			h.limits.failedLoginsByEmail.resetCount(c, account.NormalizeEmail(input.Email))
		}
		respondEmpty(c, err)
	}
}
