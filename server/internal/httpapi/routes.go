package httpapi

import "github.com/gin-gonic/gin"

func (h *handlers) addPublicRoutes(routes gin.IRoutes) {
	routes.GET("/healthz", h.checkHealth)
	routes.GET("/ws", h.openSocket)

	routes.POST("/auth/register", h.limits.authByAddress.limitByAddress, h.register)
	routes.POST("/auth/login", h.limits.authByAddress.limitByAddress, h.logIn)
	routes.POST("/auth/reset-request", h.limits.authByAddress.limitByAddress, h.requestPasswordReset)
	routes.POST("/auth/reset", h.limits.authByAddress.limitByAddress, h.resetPassword)

	routes.GET("/branches", h.listBranches)

	routes.GET("/rate-cards", h.listRateCards)
	routes.GET("/estimate", h.getEstimate)
}

// addSharedRoutes adds the routes of every role. Their services limit a customer to their own records.
func (h *handlers) addSharedRoutes(routes gin.IRoutes) {
	routes.POST("/auth/logout", h.logOut)
	routes.GET("/me", h.getProfile)
	routes.PATCH("/me", h.updateProfile)
	routes.POST("/me/password", h.changePassword)
	routes.PUT("/me/push-token", h.savePushToken)

	routes.GET("/warehouse-addresses", h.listWarehouseAddresses)
	routes.GET("/certificate", h.getCertificate)
	routes.GET("/certificate/file", h.downloadCertificate)

	routes.GET("/packages", h.listPackages)
	routes.GET("/packages/:id", h.getPackage)

	routes.POST("/packages/:id/invoice", h.uploadInvoice)
	routes.GET("/invoices/:id/file", h.downloadInvoice)
	routes.POST("/packages/:id/documents", h.uploadDocument)
	routes.GET("/documents/:id/file", h.downloadDocument)
	routes.DELETE("/documents/:id", h.deleteDocument)

	routes.GET("/packages/:id/photo", h.downloadPackagePhoto)

	routes.GET("/delivery-fees", h.listDeliveryFees)
	routes.GET("/delivery-requests", h.listDeliveryRequests)
	routes.GET("/delivery-requests/:id", h.getDeliveryRequest)
	routes.POST("/delivery-requests/:id/actions", h.applyDeliveryAction)
	routes.GET("/delivery-requests/:id/photo", h.downloadDeliveryPhoto)

	routes.GET("/support-threads/:id", h.getSupportThread)
	routes.POST("/support-threads/:id/read", h.markSupportThreadRead)
	routes.GET("/support-threads/:id/messages", h.listMessages)
	routes.POST("/support-threads/:id/messages", h.sendMessage)
	routes.GET("/messages/:id/attachment", h.downloadAttachment)
}

func (h *handlers) addCustomerRoutes(routes gin.IRoutes) {
	routes.POST("/me/deletion-request", h.requestDeletion)
	routes.DELETE("/me/deletion-request", h.cancelDeletion)

	routes.GET("/home", h.getHome)

	routes.GET("/packages/summary", h.getPackageSummary)
	routes.PATCH("/packages/:id", h.annotatePackage)
	routes.PUT("/packages/:id/pin", h.pinPackage)
	routes.DELETE("/packages/:id/pin", h.unpinPackage)
	routes.PUT("/packages/pinned-order", h.reorderPinnedPackages)
	routes.POST("/pre-alerts", h.createPreAlert)
	routes.PUT("/pre-alerts/:id", h.updatePreAlert)
	routes.DELETE("/pre-alerts/:id", h.deletePreAlert)

	routes.GET("/addresses", h.listAddresses)
	routes.POST("/addresses", h.createAddress)
	routes.PUT("/addresses/:id", h.updateAddress)
	routes.DELETE("/addresses/:id", h.deleteAddress)
	routes.GET("/delivery-options", h.getDeliveryOptions)
	routes.POST("/delivery-requests", h.bookDelivery)

	routes.GET("/notifications", h.listNotifications)
	routes.POST("/notifications/read", h.markNotificationsRead)
}

func (h *handlers) addStaffRoutes(routes gin.IRoutes) {
	routes.GET("/customers", h.listCustomers)
	routes.GET("/customers/:id", h.getCustomer)

	routes.GET("/deletion-requests", h.listDeletionRequests)
	routes.POST("/deletion-requests/:userId/complete", h.completeDeletion)

	routes.GET("/today", h.getToday)

	routes.GET("/invoices", h.listInvoicesToReview)
	routes.POST("/invoices/:id/review", h.reviewInvoice)

	routes.GET("/packages/receipt-lookup", h.lookUpReceipt)
	routes.POST("/packages/receive", h.receivePackage)
	routes.POST("/packages/:id/photo", h.uploadPackagePhoto)
	routes.GET("/packages/:id/corrections", h.listCorrections)
	routes.POST("/packages/:id/corrections", h.correctPackage)
	routes.POST("/packages/status-options", h.listStatusOptions)
	routes.POST("/packages/batch-status", h.changeStatuses)

	routes.GET("/manifests", h.listManifests)
	routes.POST("/manifests", h.createManifest)
	routes.GET("/manifests/:id", h.getManifest)
	routes.PUT("/manifests/:id", h.updateManifest)
	routes.DELETE("/manifests/:id", h.deleteManifest)
	routes.POST("/manifests/:id/packages", h.addManifestPackages)
	routes.DELETE("/manifests/:id/packages/:packageId", h.removeManifestPackage)
	routes.GET("/manifests/:id/export", h.exportManifest)

	routes.POST("/delivery-requests/:id/photo", h.uploadDeliveryPhoto)
	routes.GET("/delivery-board", h.getDeliveryBoard)

	routes.GET("/support-threads", h.listSupportThreads)
}

func (h *handlers) addAdminRoutes(routes gin.IRoutes) {
	routes.GET("/staff", h.listStaff)
	routes.POST("/staff", h.createStaff)
	routes.PATCH("/staff/:id", h.updateStaffAccess)

	routes.POST("/branches", h.createBranch)
	routes.PUT("/branches/:id", h.updateBranch)
	routes.PUT("/warehouse-addresses/:warehouse", h.updateWarehouseAddress)
	routes.POST("/certificate", h.uploadCertificate)

	routes.POST("/rate-cards", h.saveRateCard)
	routes.DELETE("/rate-cards/:id", h.deleteRateCard)
	routes.GET("/rate-cards/history", h.listRateCardHistory)
	routes.POST("/rate-cards/sample-estimate", h.estimateSample)

	routes.GET("/setup", h.getSetupStatus)

	routes.POST("/packages/:id/close", h.closePackage)

	routes.PUT("/delivery-fees", h.saveDeliveryFees)
	routes.GET("/closure-dates", h.listClosureDates)
	routes.POST("/closure-dates", h.saveClosureDate)
	routes.DELETE("/closure-dates/:date", h.deleteClosureDate)
}
