// Package demo fills a development database with the last weeks of a working forwarder. It calls
// the real services on a backdated clock, so the data obeys every business rule.
package demo

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"os"
	"slices"
	"time"

	"github.com/google/uuid"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/app"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/httpapi"
)

const day = 24 * time.Hour

type login struct {
	Email    string
	Password string
}

type step struct {
	age    time.Duration
	action func()
}

// A seeder's steps panic on an error, which can only mean that the demo data breaks a rule.
type seeder struct {
	httpapi.Services
	ctx       context.Context
	startTime time.Time
	steps     []step
	logins    []login

	clerk, admin           account.User
	branchIDByName         map[string]uuid.UUID
	customerByName         map[string]account.User
	packageIDByDescription map[string]uuid.UUID
}

// SeedIfEmpty seeds a database that has no users. loginsPath is the JSON file of the test logins.
func SeedIfEmpty(ctx context.Context, config app.Config, dependencies app.Dependencies, loginsPath string) (err error) {
	currentTime := time.Now()
	dependencies.Now = func() time.Time { return currentTime }
	server, err := app.New(ctx, config, dependencies)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	if userCount, err := database.CountRows(server.DB.Table("users")); err != nil || userCount > 0 {
		return err
	}

	s := &seeder{
		Services: server.Services, ctx: ctx, startTime: currentTime, branchIDByName: map[string]uuid.UUID{},
		customerByName: map[string]account.User{}, packageIDByDescription: map[string]uuid.UUID{},
	}
	if s.logins, err = readLogins(loginsPath); err != nil {
		return err
	}
	for _, step := range s.planSteps() {
		currentTime = s.startTime.Add(-step.age)
		step.action()
	}
	return nil
}

// planSteps returns every step, oldest first.
func (s *seeder) planSteps() []step {
	s.schedule(120*day, s.createCatalog)
	s.schedule(90*day, s.createAccounts)
	s.scheduleShipments()
	s.scheduleIncidents()
	s.scheduleDeliveries()
	s.scheduleMessages()
	slices.SortStableFunc(s.steps, func(a, b step) int { return cmp.Compare(b.age, a.age) })
	return s.steps
}

// schedule runs action with the clock set to age before now. Steps of one age keep their order.
func (s *seeder) schedule(age time.Duration, action func()) {
	s.steps = append(s.steps, step{age: age, action: action})
}

func (s *seeder) getDate(daysFromToday int) calendar.Date {
	return calendar.GetDate(s.startTime).AddDays(daysFromToday)
}

func readLogins(path string) ([]login, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var logins []login
	err = json.Unmarshal(content, &logins)
	return logins, err
}
