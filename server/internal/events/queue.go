package events

import (
	"slices"
	"sync"
)

// queue holds distinct items for one consumer. Adding never blocks, and a repeated item is merged,
// so a slow consumer neither delays producers nor accumulates a backlog.
type queue[Item comparable] struct {
	// ready receives a value when items may be pending.
	ready chan struct{}

	mutex sync.Mutex
	items []Item
}

func newQueue[Item comparable]() *queue[Item] {
	return &queue[Item]{ready: make(chan struct{}, 1)}
}

func (q *queue[Item]) addItem(item Item) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if !slices.Contains(q.items, item) {
		q.items = append(q.items, item)
	}
	select {
	case q.ready <- struct{}{}:
	default:
	}
}

func (q *queue[Item]) takeItems() []Item {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	items := q.items
	q.items = nil
	return items
}
