import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './routes/account';
import type { ArchiveRoutes } from './routes/archive';
import type { CompanyRoutes } from './routes/company';
import type { FinanceRoutes } from './routes/finance';
import type { FormRoutes } from './routes/forms';
import type { HomeRoutes } from './routes/home';
import type { ImportRoutes } from './routes/imports';
import type { LeaveRoutes } from './routes/leave';
import type { StockFilter, StockRoutes } from './routes/stock';
import type { TaskRoutes } from './routes/tasks';

export type TabRoutes = {
  Home: undefined;
  Stock: { filter?: StockFilter } | undefined;
  Tasks: { view?: 'mine' | 'all' | 'status' } | undefined;
  Finance: { view?: 'accounts' | 'insights' } | undefined;
  Forms: undefined;
  More: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Sync: undefined;
  MembershipEnded: undefined;
} & AccountRoutes &
  ArchiveRoutes &
  CompanyRoutes &
  FinanceRoutes &
  FormRoutes &
  HomeRoutes &
  ImportRoutes &
  LeaveRoutes &
  StockRoutes &
  TaskRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabRouteProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<keyof RootRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
