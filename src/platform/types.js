/**
 * The device capabilities that the entry file passes to `App`.
 *
 * @typedef {object} Platform
 * @property {string} apiUrl Base URL of the server, with no trailing slash.
 * @property {SecureStorage} secureStorage
 * @property {PushService} pushService
 * @property {(props: PdfViewProps) => import('react').ReactNode} PdfView
 * @property {(props: BarcodeViewProps) => import('react').ReactNode} BarcodeView
 *   The camera runs while this is mounted.
 * @property {() => CameraPermission} useCameraPermission
 * @property {(props: DatePickerProps) => import('react').ReactNode} DatePicker
 *   The picker is open while this is mounted.
 * @property {FilePicker} filePicker
 * @property {Downloads} downloads
 * @property {Location} location
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 */

/** @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus */

/**
 * @typedef {object} SecureStorage Keys contain only letters, digits, `.`, `-` and `_`.
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} Push
 * @property {string} id
 * @property {'status' | 'support'} kind
 * @property {string} title
 * @property {string} body
 * @property {string | null} packageId
 */

/**
 * @typedef {object} PushService Each subscription returns its unsubscribe function.
 * @property {() => Promise<PermissionStatus>} getPermissionStatus Never prompts.
 * @property {() => Promise<string | null>} register
 *   Requests permission, and returns the device token, or null when it is declined.
 * @property {(handler: (push: Push) => void) => () => void} onReceive
 * @property {(handler: (push: Push) => void) => () => void} onOpen
 *   Also reports, once, the notification that launched the app.
 * @property {(push: Push) => Promise<void>} showNotification
 * @property {() => Promise<void>} dismissNotifications Removes those that the system still shows.
 */

/**
 * @typedef {object} PdfViewProps
 * @property {string} uri A local file, from `downloads.downloadFile` or `filePicker.pickPdf`.
 * @property {(error: Error) => void} onError
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 */

/**
 * @typedef {object} BarcodeViewProps
 * @property {(barcode: string) => void} onScan Called once each time a barcode comes into view.
 * @property {boolean} [isTorchOn]
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 */

/**
 * @typedef {object} CameraPermission
 * @property {PermissionStatus | null} status Null until the system has answered.
 * @property {boolean} canAskAgain False when only the system settings can grant it.
 * @property {() => Promise<unknown>} requestPermission
 */

/**
 * @typedef {object} DatePickerProps Every date is a `YYYY-MM-DD` string.
 * @property {string | null} [value]
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {(date: string) => void} onSelect
 * @property {() => void} onDismiss Called instead of `onSelect` when the user cancels.
 */

/**
 * @typedef {object} PickedFile
 * @property {string} uri
 * @property {string} name
 * @property {string} mimeType
 * @property {number} sizeBytes
 * @property {unknown} formPart The value to append to a `FormData`.
 */

/**
 * Each method resolves to null when the user cancels. The photo methods reject with a
 * `PlatformError` whose code is `permission_denied` or `unreadable_image`.
 *
 * @typedef {object} FilePicker
 * @property {() => Promise<PickedFile | null>} takePhoto
 * @property {() => Promise<PickedFile | null>} pickPhoto
 * @property {() => Promise<PickedFile | null>} pickPdf
 */

/** @typedef {{ url: string, headers: Record<string, string>, fileName: string }} RemoteFile */
/** @typedef {{ uri: string, fileName: string, mimeType: string }} LocalFile */

/**
 * @typedef {object} Downloads
 * @property {(file: RemoteFile) => Promise<string>} downloadFile
 *   Returns a local URI. Rejects when the response status is not 2xx.
 * @property {(file: LocalFile) => Promise<boolean>} saveFile
 *   Copies the file to a directory that the user picks. Returns false when the user cancels.
 * @property {(file: LocalFile) => Promise<void>} shareFile
 * @property {() => Promise<void>} clearDownloads
 */

/**
 * @typedef {object} Location
 * @property {() => Promise<{ lat: number, lng: number }>} getCoordinates Requests permission.
 *   Rejects with a `PlatformError` whose code is `permission_denied`, `timeout` or `unavailable`.
 */

export {};
