package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// RemoveExpiredData deletes expired reset codes and sessions, old notifications and orphan files.
// Several instances can run it concurrently.
func (a *App) RemoveExpiredData(ctx context.Context) error {
	return errors.Join(
		a.Accounts.DeleteExpiredResetCodes(ctx),
		a.Accounts.DeleteExpiredSessions(ctx),
		a.Notifications.DeleteExpired(ctx),
		a.Files.RemoveOrphans(ctx, a.DB),
	)
}

func (a *App) runJobs(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(a.logger.Handler(), slog.LevelError))
	// In the other order, one panic would leave the job marked as running forever.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	scheduleJob := func(name string, interval time.Duration, job func(context.Context) error) {
		scheduler.Schedule(cron.Every(interval), cron.FuncJob(func() {
			if err := job(ctx); err != nil && ctx.Err() == nil {
				a.logger.Error("job failed", "job", name, "error", err)
			}
		}))
	}
	scheduleJob("dispatch pushes", time.Second, a.Dispatcher.DispatchPending)
	scheduleJob("remove expired data", time.Hour, a.RemoveExpiredData)

	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
