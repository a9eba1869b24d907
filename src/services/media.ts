export interface MediaStore {}

export interface Camera {}

export interface Thumbnails {}
