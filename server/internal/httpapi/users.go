package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/account"
)

func (h *handlers) getProfile(c *gin.Context) {
	c.JSON(http.StatusOK, getUser(c))
}

func (h *handlers) updateProfile(c *gin.Context) {
	input, ok := bindJSON[account.ProfileInput](c)
	if !ok {
		return
	}
	saveProfile := func() {
		user, err := h.Accounts.UpdateProfile(c.Request.Context(), getUser(c), input)
		respond(c, http.StatusOK, user, err)
	}
	if input.CurrentPassword == "" {
		saveProfile()
	} else {
		h.limits.wrongPasswordsByUser.limitWrongPasswords(c, getUser(c).ID.String(), saveProfile)
	}
}

func (h *handlers) changePassword(c *gin.Context) {
	if input, ok := bindJSON[account.PasswordChangeInput](c); ok {
		h.limits.wrongPasswordsByUser.limitWrongPasswords(c, getUser(c).ID.String(), func() {
			respondEmpty(c, h.Accounts.ChangePassword(c.Request.Context(), getPrincipal(c), input))
		})
	}
}

func (h *handlers) savePushToken(c *gin.Context) {
	if input, ok := bindJSON[account.PushTokenInput](c); ok {
		respondEmpty(c, h.Accounts.SavePushToken(c.Request.Context(), getPrincipal(c), input))
	}
}

func (h *handlers) listCustomers(c *gin.Context) {
	if filter, ok := bindQuery[account.CustomerFilter](c); ok {
		page, err := h.Accounts.ListCustomers(c.Request.Context(), filter)
		respond(c, http.StatusOK, page, err)
	}
}

func (h *handlers) getCustomer(c *gin.Context) {
	user, err := h.Accounts.GetCustomerProfile(c.Request.Context(), getPathID(c))
	respond(c, http.StatusOK, user, err)
}

func (h *handlers) listStaff(c *gin.Context) {
	users, err := h.Accounts.ListStaff(c.Request.Context())
	respondList(c, users, err)
}

func (h *handlers) createStaff(c *gin.Context) {
	if input, ok := bindJSON[account.StaffInput](c); ok {
		user, err := h.Accounts.CreateStaff(c.Request.Context(), input)
		respond(c, http.StatusCreated, user, err)
	}
}

func (h *handlers) updateStaffAccess(c *gin.Context) {
	if input, ok := bindJSON[account.StaffAccessInput](c); ok {
		user, err := h.Accounts.UpdateStaffAccess(c.Request.Context(), getPathID(c), input)
		respond(c, http.StatusOK, user, err)
	}
}
