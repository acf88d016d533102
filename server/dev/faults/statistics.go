package main

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"
	"sync"
	"time"
)

// statistics summarizes the requests during one fault.
type statistics struct {
	mutex          sync.Mutex
	requestCount   int
	countByFailure map[string]int
	maxDuration    time.Duration
}

func newStatistics() *statistics {
	return &statistics{countByFailure: map[string]int{}}
}

func (s *statistics) record(duration time.Duration, failure error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestCount++
	s.maxDuration = max(s.maxDuration, duration)
	if failure != nil {
		s.countByFailure[failure.Error()]++
	}
}

func (s *statistics) listFailures() []string {
	return slices.Sorted(maps.Keys(s.countByFailure))
}

func (s *statistics) describeFailures() string {
	var descriptions []string
	for _, failure := range s.listFailures() {
		descriptions = append(descriptions, fmt.Sprintf("%d × %s", s.countByFailure[failure], failure))
	}
	return cmp.Or(strings.Join(descriptions, "; "), "None")
}
