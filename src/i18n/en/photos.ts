export const photos = {
  photos: 'Photos',
  gallery: 'Gallery',
  camera: 'Camera',
  adding: 'Adding…',
  photo: (number: number) => `Photo ${number}`,
  previous: 'Previous photo',
  next: 'Next photo',
  openSession: 'Open its session',
  deleted: 'Photo deleted',
  denied: 'The app has no permission for that. You can allow it in the system settings.',
  failed: 'The picture could not be opened.',
  unreadable: (cause: string) => `A picture could not be added. ${cause}`,
  notAPicture: 'It may be damaged, or in a format that this device cannot read.',
  empty: {
    title: 'No pictures yet',
    text: 'Photos and screenshots that you add to sessions and games collect here.',
  },
};
