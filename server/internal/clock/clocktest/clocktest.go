// Package clocktest provides a clock that tests control.
package clocktest

import (
	"sync"
	"time"
)

// Clock changes only through Advance. It is safe for concurrent use.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// New returns a Clock set to now.
func New(now time.Time) *Clock {
	return &Clock{now: now}
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Advance adds duration to the clock's time.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
