package events

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAQueueMergesARepeatedItem(t *testing.T) {
	topics := newQueue[Topic]()

	topics.addItem(TopicEntries)
	topics.addItem(TopicTimers)
	topics.addItem(TopicEntries)

	assert.Equal(t, []Topic{"entries", "timers"}, topics.takeItems())
}
