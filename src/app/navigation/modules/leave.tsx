import { LeaveCalendarScreen } from '../../../screens/leave/LeaveCalendarScreen';
import { LeaveRequestFormScreen } from '../../../screens/leave/LeaveRequestFormScreen';
import { LeaveRequestScreen } from '../../../screens/leave/LeaveRequestScreen';
import { LeaveScreen } from '../../../screens/leave/LeaveScreen';
import { MemberLeaveScreen } from '../../../screens/leave/MemberLeaveScreen';
import { RecordLeaveScreen } from '../../../screens/leave/RecordLeaveScreen';
import { WorkingCalendarScreen } from '../../../screens/leave/WorkingCalendarScreen';
import { FORM_OPTIONS, Stack, type ModuleScreens } from '../navigators';

export const leaveScreens: ModuleScreens = {
  member: (
    <>
      <Stack.Screen name="Leave" component={LeaveScreen} />
      <Stack.Screen name="LeaveRequest" component={LeaveRequestScreen} />
      <Stack.Screen
        name="LeaveRequestForm"
        component={LeaveRequestFormScreen}
        options={FORM_OPTIONS}
      />
    </>
  ),
  admin: (
    <>
      <Stack.Screen name="RecordLeave" component={RecordLeaveScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="MemberLeave" component={MemberLeaveScreen} />
      <Stack.Screen name="LeaveCalendar" component={LeaveCalendarScreen} />
      <Stack.Screen name="WorkingCalendar" component={WorkingCalendarScreen} />
    </>
  ),
};
