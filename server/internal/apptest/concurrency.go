package apptest

import (
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
)

// SendConcurrently calls sendRequest from requestCount goroutines, and counts the responses by status.
func SendConcurrently(requestCount int, sendRequest func(index int) Response) map[int]int {
	return lo.CountValuesBy(parallel.Times(requestCount, sendRequest), func(response Response) int { return response.Status })
}
