package main

import (
	"net/http"
	"strconv"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"swallowtail/server/dev/pushfake"
)

// newPreviewRouter adds what the browser preview needs in front of api: CORS, and the recorded
// pushes that the fake PushService polls.
func newPreviewRouter(api http.Handler, pushes *pushfake.Recorder) *gin.Engine {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")

	router := gin.New()
	router.Use(cors.New(corsConfig))
	router.GET("/dev/pushes", func(c *gin.Context) {
		offset, _ := strconv.Atoi(c.Query("offset"))
		c.JSON(http.StatusOK, gin.H{"items": lo.Drop(pushes.ListPushes(c.Query("token")), max(0, offset))})
	})
	router.NoRoute(gin.WrapH(api))
	return router
}
