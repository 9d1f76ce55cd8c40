import { createSlice } from '@reduxjs/toolkit';

export const catalogSlice = createSlice({ name: 'catalog', initialState: {}, reducers: {} });
