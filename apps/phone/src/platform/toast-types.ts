export interface ToastRoomProps {
  /** In a sheet or a viewer, which lies over every screen. */
  over?: boolean;
}
