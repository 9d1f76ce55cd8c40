import { createSlice } from '@reduxjs/toolkit';

export const photoSlice = createSlice({ name: 'photos', initialState: {}, reducers: {} });
