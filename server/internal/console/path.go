package console

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// ReadID returns the path parameter name as a UUID. A malformed one is uuid.Nil, which no row has.
func ReadID(c *gin.Context, name string) uuid.UUID {
	id, err := uuid.Parse(c.Param(name))
	if err != nil {
		return uuid.Nil
	}
	return id
}
