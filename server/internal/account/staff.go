package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/realtime"
)

var errLastAdmin = apperror.NewConflict("last_admin", "This is the only admin. Make someone else an admin first.")

// StaffInput is a new staff member or admin.
type StaffInput struct {
	FullName string `json:"fullName" validate:"required,max=100"`
	Email    string `json:"email" validate:"required,email_address"`
	Password string `json:"password" validate:"password" trim:"false"`
	Role     Role   `json:"role" validate:"oneof=staff admin"`
}

// StaffAccessInput changes the fields that are not nil.
type StaffAccessInput struct {
	Role   *Role `json:"role" validate:"omitnil,oneof=staff admin"`
	Active *bool `json:"active"`
}

// ListStaff returns every staff member and admin, the active ones first.
func (s *Service) ListStaff(ctx context.Context) ([]User, error) {
	return database.FindRows[User](s.DB.WithContext(ctx).Where("role <> 'customer'").Order("active DESC, lower(full_name)"))
}

// CreateStaff adds a staff member or an admin.
func (s *Service) CreateStaff(ctx context.Context, input StaffInput) (User, error) {
	passwordHash, err := s.hashSecret(input.Password)
	if err != nil {
		return User{}, err
	}
	user := User{
		ID: database.NewID(), Role: input.Role, Active: true, AccountType: Individual,
		Email: NormalizeEmail(input.Email), PasswordHash: passwordHash, FullName: input.FullName,
	}
	err = s.DB.WithContext(ctx).Create(&user).Error
	return user, translateEmailConflict(err)
}

// UpdateStaffAccess changes a staff member's role or active flag. Deactivation revokes their
// sessions. One active admin always remains.
func (s *Service) UpdateStaffAccess(ctx context.Context, userID uuid.UUID, input StaffAccessInput) (User, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (User, error) {
		// Locking every staff row stops two admins from removing each other concurrently.
		staff, err := database.FindRows[User](tx.Clauses(database.ForUpdate).Where("role <> 'customer'").Order("id"))
		if err != nil {
			return User{}, err
		}
		user, found := lo.Find(staff, func(member User) bool { return member.ID == userID })
		if !found {
			return User{}, errUserNotFound
		}
		user.Role = lo.FromPtrOr(input.Role, user.Role)
		user.Active = lo.FromPtrOr(input.Active, user.Active)
		hasOtherAdmin := lo.SomeBy(staff, func(member User) bool { return member.ID != userID && member.isActiveAdmin() })
		if !hasOtherAdmin && !user.isActiveAdmin() {
			return User{}, errLastAdmin
		}
		return user, saveStaffAccess(tx, user)
	})
}

func (u User) isActiveAdmin() bool {
	return u.Active && u.Role == RoleAdmin
}

func saveStaffAccess(tx *gorm.DB, user User) error {
	if err := tx.Select("role", "active").Updates(&user).Error; err != nil {
		return err
	}
	if !user.Active {
		if err := RevokeSessions(tx, user.ID); err != nil {
			return err
		}
	}
	return realtime.PublishForUser(tx, realtime.User, user.ID)
}
