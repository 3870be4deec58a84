package delivery

import (
	"cmp"
	"context"
	"database/sql"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/database"
)

// SQL over a row of delivery_requests, with the named parameter @today. A failed request stays
// overdue until its packages are back at the branch.
const (
	OverdueSQL  = `slot_date < @today AND needs_action`
	TodaySQL    = `slot_date = @today AND status <> 'cancelled'`
	upcomingSQL = `slot_date > @today AND status <> 'cancelled'`
)

const boardCountsSQL = `SELECT
	(SELECT count(*) FROM delivery_requests WHERE ` + OverdueSQL + `) AS overdue,
	(SELECT count(*) FROM delivery_requests WHERE ` + TodaySQL + `) AS today,
	(SELECT count(*) FROM delivery_requests WHERE ` + upcomingSQL + `) AS upcoming`

var conditionByBoardView = map[string]string{"overdue": OverdueSQL, "today": TodaySQL, "upcoming": upcomingSQL}

// BoardFilter selects a page of one tab of the board.
type BoardFilter struct {
	database.PageRequest
	View string `form:"view" validate:"omitempty,oneof=overdue today upcoming"`
}

// Board is a page of one tab, with the size of every tab.
type Board struct {
	database.Page[View]
	Counts BoardCounts `json:"counts"`
}

// BoardCounts is the number of requests under each tab.
type BoardCounts struct {
	Overdue  int `json:"overdue"`
	Today    int `json:"today"`
	Upcoming int `json:"upcoming"`
}

// GetBoard returns requests ordered by date, window and parish.
func (s *Service) GetBoard(ctx context.Context, staff account.User, filter BoardFilter) (Board, error) {
	db := s.DB.WithContext(ctx)
	today := sql.Named("today", getToday(db))
	query := queryViews(db, staff).Where(conditionByBoardView[cmp.Or(filter.View, "today")], today)
	page, err := findViewPage(query, staff, earliestSlotFirst, filter.PageRequest)
	if err != nil {
		return Board{}, err
	}
	board := Board{Page: page}
	err = db.Raw(boardCountsSQL, today).Scan(&board.Counts).Error
	return board, err
}
