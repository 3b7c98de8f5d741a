package web

import "github.com/gin-gonic/gin"

// Keys of the gin.Context values that the request log includes.
const (
	LogKeyFirmID = "firm_id"
	LogKeyUserID = "user_id"
)

// SetLogIdentity adds the authenticated caller to the request's log line.
func SetLogIdentity(c *gin.Context, firmID, userID string) {
	c.Set(LogKeyFirmID, firmID)
	c.Set(LogKeyUserID, userID)
}
